import type { MultipartFile } from "@fastify/multipart";
import type { FastifyInstance } from "fastify";

/** An upload's bytes. `toBuffer` alone can miss the size limit when it falls between two chunks, and give a cut file. */
export async function wholeFile({ multipartErrors }: FastifyInstance, part: MultipartFile): Promise<Buffer> {
  const bytes = await part.toBuffer();
  if (part.file.truncated) throw new multipartErrors.RequestFileTooLargeError();
  return bytes;
}
