import type { Bill, Person } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { useMe } from "../../../hooks";
import { useNickname } from "../../outings/hooks/useNickname";

export function useNames() {
  const { t } = useTranslation("bills");
  const me = useMe();
  const nickname = useNickname();
  const nameOf = (person: Person) => (person.id === me.id ? t("you", { name: nickname(person) }) : nickname(person));
  const namesOf = ({ split }: Bill, userIds: string[]) =>
    split
      .filter(({ userId }) => userIds.includes(userId))
      .map(({ person }) => nickname(person))
      .join(t("listSeparator"));
  return { nickname, nameOf, namesOf };
}
