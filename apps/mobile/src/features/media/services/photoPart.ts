/** React Native's FormData reads the file itself, from this description. */
export const photoPart = async (uri: string) => ({ uri, name: "photo.jpg", type: "image/jpeg" }) as unknown as Blob;
