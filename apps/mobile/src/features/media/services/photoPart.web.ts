export const photoPart = async (uri: string) => (await fetch(uri)).blob();
