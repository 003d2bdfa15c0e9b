/** No browser can do this. The room list says so once. */
export async function blockCapture(): Promise<void> {}
