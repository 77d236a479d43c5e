import { createContext } from "react";

/** Which edges of the screen a page reaches. A header covers the top one, and the tab bar the bottom one. */
export const PageEdges = createContext({ top: true, bottom: true });
