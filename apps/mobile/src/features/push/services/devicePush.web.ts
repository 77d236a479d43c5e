export { localPush as devicePush } from "./localPush";
