declare module "*.ttf" {
  const asset: string;
  export default asset;
}
