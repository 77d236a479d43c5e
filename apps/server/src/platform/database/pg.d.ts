// pg's own way of turning a value into a parameter, which its types leave out.
declare module "pg/lib/utils.js" {
  const utils: { prepareValue(value: unknown): string | Buffer | null };
  export default utils;
}
