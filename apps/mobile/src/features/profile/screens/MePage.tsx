import { api } from "@nightlife/contract";
import Armchair from "lucide-react-native/icons/armchair";
import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import Crown from "lucide-react-native/icons/crown";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Heart from "lucide-react-native/icons/heart";
import Pencil from "lucide-react-native/icons/pencil";
import Receipt from "lucide-react-native/icons/receipt-text";
import ScanLine from "lucide-react-native/icons/scan-line";
import Settings from "lucide-react-native/icons/settings";
import Sparkles from "lucide-react-native/icons/sparkles";
import Ticket from "lucide-react-native/icons/ticket";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import UserRound from "lucide-react-native/icons/user-round";
import UsersRound from "lucide-react-native/icons/users-round";
import { useTranslation } from "react-i18next";
import { Badge, Column, IconButton, LinkRow, PageFrame, Portrait, Row, Text } from "../../../components/ui";
import { useMe } from "../../../hooks";
import { go } from "../../../navigation";
import { refresh } from "../../../services";
import { LinkGroup } from "../components/LinkGroup";

/** A longer name would break in the middle of a word at the size of a title. */
const SHORT_NAME = 8;
const STAFF_LINKS = [
  ["Floor", ConciergeBell],
  ["Door", ScanLine],
] as const;
const LINK_GROUPS = [
  [
    ["MyOutings", UsersRound],
    ["MyBookings", Armchair],
    ["MyRequests", HandCoins],
    ["MyTickets", Ticket],
  ],
  [
    ["Coupons", TicketPercent],
    ["Orders", Receipt],
    ["WantToGo", Heart],
    ["Recommended", Sparkles],
  ],
  [
    ["Membership", Crown],
    ["Settings", Settings],
  ],
] as const;

export function MePage() {
  const { t } = useTranslation(["profile", "common"]);
  const me = useMe();
  const groups = me.role === "user" ? LINK_GROUPS : [STAFF_LINKS, ...LINK_GROUPS];

  return (
    <PageFrame gap="md" onRefresh={() => refresh(api.getMe)}>
      <Row gap="lg">
        <Portrait person={me} size="large" />
        <Column gap="xs" grow>
          <Text variant={me.nickname.length > SHORT_NAME ? "heading" : "title"} numberOfLines={2}>
            {me.nickname}
          </Text>
          {me.city !== "" && <Text color="inkSoft">{me.city}</Text>}
          {me.isMember && <Badge tone="warning" icon={Crown} label={t("common:member")} />}
        </Column>
        <IconButton
          variant="tinted"
          icon={Pencil}
          label={t("links.EditProfile")}
          onPress={() => go.to("EditProfile")}
        />
      </Row>
      <LinkGroup>
        <LinkRow icon={UserRound} label={t("publicProfile")} onPress={() => go.to("Profile", { userId: me.id })} />
      </LinkGroup>
      {groups.map((links) => (
        <LinkGroup key={links[0][0]}>
          {links.map(([page, icon]) => (
            <LinkRow key={page} icon={icon} label={t(`links.${page}`)} onPress={() => go.to(page)} />
          ))}
        </LinkGroup>
      ))}
    </PageFrame>
  );
}
