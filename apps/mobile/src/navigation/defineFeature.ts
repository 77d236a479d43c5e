import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ParseKeys } from "i18next";
import type { ComponentType } from "react";
import type { WordNamespace } from "../providers/catalogues";
import type { PageName, PageProps } from "./params";

export type PageEntry<Props> = {
  /** A key with its namespace, such as "events:title". */
  title: ParseKeys<["common", ...WordNamespace[]]>;
  load: () => Promise<ComponentType<Props>>;
  staffOnly?: boolean;
  options?: NativeStackNavigationOptions;
};

type Feature = {
  pages?: { [Name in PageName]?: PageEntry<PageProps<Name>> };
  /** Mounted beside the tabs for as long as they are there: socket listeners, queues, sheets. */
  whileSignedIn?: ComponentType;
  /** The number on the Messages tab. */
  useTabBadge?: () => number;
};

export const defineFeature = (feature: Feature) => feature;
