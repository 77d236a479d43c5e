import { EVENT_SEARCH_LENGTH, firstCharacters } from "@nightlife/contract";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebouncedCallback } from "use-debounce";
import { SEARCH_DELAY_MS } from "../../constants/timing";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

type SearchBoxProps = { label: string; onSearch: (text: string) => void; initial?: string };

/** Holds its own text and reports it, cut to what the server takes, when typing pauses. Change its `key` to empty it. */
export function SearchBox({ label, onSearch, initial = "" }: SearchBoxProps) {
  const { t } = useTranslation("common");
  const [text, setText] = useState(initial);
  const report = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);
  const change = (typed: string) => {
    setText(typed);
    report(firstCharacters(typed.trim(), EVENT_SEARCH_LENGTH));
    if (typed === "") report.flush();
  };
  return (
    <Field
      hideLabel
      label={label}
      placeholder={label}
      value={text}
      onChangeText={change}
      onSubmitEditing={() => report.flush()}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} />}
      trailing={text !== "" && <IconButton icon={X} color="inkSoft" label={t("clear")} onPress={() => change("")} />}
    />
  );
}
