/** Phones decode QR codes themselves. */
export async function prepareDecoder() {}
