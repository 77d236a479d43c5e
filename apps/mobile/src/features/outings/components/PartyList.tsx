import { api, formatYuan, type Outing, type OutingMember } from "@nightlife/contract";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { confirm } from "../../../components/feedback";
import { Column, IconButton, Portrait, Row, SectionHeading, Tappable, Text } from "../../../components/ui";
import { useMe } from "../../../hooks";
import { go } from "../../../navigation";
import { useFirstFew } from "../hooks/useFirstFew";
import { useNickname } from "../hooks/useNickname";
import { useOutingWrite } from "../hooks/useOutingWrite";
import { isBeforeEvent } from "../services/standing";

type PartyListProps = { outing: Outing; nightIsOver: boolean };

export function PartyList({ outing, nightIsOver }: PartyListProps) {
  const { t } = useTranslation("outings");
  const me = useMe();
  const nameOf = useNickname();
  const removal = useOutingWrite(api.removeMember);
  const comesFirst = ({ role, userId }: OutingMember) => Number(role === "initiator" || userId === me.id);
  const [members, more] = useFirstFew([...outing.members].sort((a, b) => comesFirst(b) - comesFirst(a)));
  const canInvite = outing.joined && outing.state === "open";
  const canRemove = outing.viewer.role === "initiator" && isBeforeEvent(outing);

  async function remove({ person, userId, sharePaidFen }: OutingMember) {
    const agreed = await confirm({
      title: t("members.removeAsk", { name: nameOf(person) }),
      message: sharePaidFen ? t("members.removeRefund", { amount: formatYuan(sharePaidFen) }) : t("members.removeFree"),
      confirmLabel: t("members.removeConfirm"),
      danger: true,
    });
    if (agreed) await removal.send({ params: { id: outing.id, userId } });
  }

  const detailOf = ({ role, sharePaidFen, person }: OutingMember) =>
    [
      role === "initiator" && t("members.initiator"),
      person.isFeaturedHost && t("host"),
      sharePaidFen && t("members.paidShare", { amount: formatYuan(sharePaidFen) }),
    ]
      .filter(Boolean)
      .join(" · ");

  return (
    <Column>
      <SectionHeading
        title={t(nightIsOver ? "members.headingAfter" : "members.heading", {
          members: outing.memberCount,
          limit: outing.peopleLimit,
        })}
        action={
          canInvite
            ? { label: t("members.invite"), onPress: () => go.to("Invite", { outingId: outing.id }) }
            : undefined
        }
      />
      {members.map((member) => {
        const { userId, person } = member;
        const name = nameOf(person);
        return (
          <Row key={userId}>
            <Tappable role="link" style={styles.person} onPress={() => go.to("Profile", { userId })}>
              <Row gap="md">
                <Portrait person={person} />
                <Column gap="none" grow>
                  <Text numberOfLines={2}>{userId === me.id ? t("members.you", { name }) : name}</Text>
                  {!!detailOf(member) && (
                    <Text variant="caption" color="inkSoft">
                      {detailOf(member)}
                    </Text>
                  )}
                </Column>
              </Row>
            </Tappable>
            {canRemove && member.role === "member" && (
              <IconButton
                icon={UserMinus}
                color="inkSoft"
                label={t("members.remove", { name })}
                disabled={removal.isPending}
                onPress={() => remove(member)}
              />
            )}
          </Row>
        );
      })}
      {more}
    </Column>
  );
}

const styles = StyleSheet.create({ person: { flex: 1 } });
