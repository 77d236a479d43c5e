import type { PublicProfile } from "@nightlife/contract";
import Crown from "lucide-react-native/icons/crown";
import MapPin from "lucide-react-native/icons/map-pin";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { Badge, Button, Column, Portrait, Row, Text } from "../../../components/ui";
import { useMe } from "../../../hooks";
import { go } from "../../../navigation";

type ProfileHeadProps = { profile: PublicProfile };

export function ProfileHead({ profile }: ProfileHeadProps) {
  const { t } = useTranslation(["feed", "common"]);
  const me = useMe();
  return (
    <Column gap="md">
      <Row gap="lg">
        <Portrait person={profile} size="large" />
        <Column gap="xs" grow>
          <Text variant="title" role="heading">
            {profile.nickname}
          </Text>
          <Row wrap gap="xs">
            {profile.isFeaturedHost && <Badge tone="accent" icon={Star} label={t("host")} />}
            {profile.isMember && <Badge tone="warning" icon={Crown} label={t("common:member")} />}
            {!!profile.city && <Badge icon={MapPin} label={profile.city} />}
          </Row>
        </Column>
      </Row>
      {!!profile.bio && <Text selectable>{profile.bio}</Text>}
      {profile.id === me.id && (
        <Row>
          <Button grow compact variant="outlined" label={t("profile.edit")} onPress={() => go.to("EditProfile")} />
          {me.isFeaturedHost && <Button grow compact label={t("compose.title")} onPress={() => go.to("NewPost")} />}
        </Row>
      )}
    </Column>
  );
}
