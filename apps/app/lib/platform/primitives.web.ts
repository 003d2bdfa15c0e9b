export { webPrimitives as primitives } from "@alcove/protocol/web";
