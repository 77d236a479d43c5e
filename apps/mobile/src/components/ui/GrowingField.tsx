import { useLayoutEffect, useRef } from "react";
import { Platform, type TextInput } from "react-native";
import { Field, type FieldProps } from "./Field";

/** A field of several lines that fits its text, between its style's `minHeight` and `maxHeight`. */
export function GrowingField(props: FieldProps) {
  const input = useRef<TextInput>(null);
  useLayoutEffect(() => {
    // A phone's input does this by itself.
    if (Platform.OS !== "web") return;
    const area = input.current as unknown as HTMLElement;
    area.style.height = "0";
    area.style.height = `${area.scrollHeight}px`;
  }, [props.value]);
  return <Field ref={input} multiline {...props} />;
}
