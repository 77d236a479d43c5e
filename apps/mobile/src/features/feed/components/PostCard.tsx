import type { Post } from "@nightlife/contract";
import Heart from "lucide-react-native/icons/heart";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, Icon, IconButton, Portrait, Row, Tappable, Text } from "../../../components/ui";
import { sizes, space } from "../../../constants/tokens";
import { useDates, useMe } from "../../../hooks";
import { go } from "../../../navigation";
import { EventRow } from "../../events/components/EventRow";
import { PhotoGrid } from "../../media/components/PhotoGrid";
import { ReportButton } from "../../moderation/components/ReportButton";
import { askToDeletePost, toggleLike } from "../services/posts.service";
import { CarriedOuting } from "./CarriedOuting";

type PostCardProps = { post: Post };

export function PostCard({ post }: PostCardProps) {
  const { t } = useTranslation("feed");
  const dates = useDates();
  const me = useMe();
  const { author, event, outing, liked, likeCount } = post;
  const likes = t("post.likes", { count: likeCount });
  const likeVerb = t(liked ? "post.unlike" : "post.like");
  return (
    <Card role="article" gap="md" style={styles.card}>
      <Row>
        <Tappable role="link" style={styles.author} onPress={() => go.to("Profile", { userId: author.id })}>
          <Portrait person={author} />
          <Column gap="none" grow>
            <Text bold numberOfLines={1}>
              {author.nickname}
            </Text>
            <Text variant="caption" color="inkSoft">
              {dates.ago(post.createdAt)}
            </Text>
          </Column>
        </Tappable>
        {author.id === me.id ? (
          <IconButton icon={Trash} color="inkSoft" label={t("post.delete")} onPress={() => askToDeletePost(post)} />
        ) : (
          <ReportButton kind="post" id={post.id} userId={author.id} />
        )}
      </Row>
      {!!post.text && <Text selectable>{post.text}</Text>}
      {post.images.length > 0 && <PhotoGrid images={post.images} />}
      {outing && <CarriedOuting outing={outing} />}
      {event && <EventRow event={event} onPress={() => go.to("Event", { eventId: event.id })} />}
      <Tappable aria-label={`${likeVerb}, ${likes}`} style={styles.like} onPress={() => toggleLike(post)}>
        <Icon icon={Heart} color={liked ? "danger" : "inkSoft"} filled={liked} />
        <Text variant="caption" tabular color="inkSoft">
          {likeCount > 0 ? likes : likeVerb}
        </Text>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  author: { alignItems: "center", flex: 1, flexDirection: "row", gap: space.md },
  card: { paddingBottom: space.xs },
  like: {
    alignItems: "center",
    alignSelf: "flex-start",
    flexDirection: "row",
    gap: space.sm,
    marginTop: -space.sm,
    minWidth: sizes.touch,
  },
});
