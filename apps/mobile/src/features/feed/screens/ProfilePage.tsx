import { api, type PublicProfile } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Banner, ListFrame, QueryFrame } from "../../../components/feedback";
import { Column, PageFrame, SectionHeading, Text } from "../../../components/ui";
import { usePagedRead, useRead, useWrite } from "../../../hooks";
import { PageHeader, type PageProps } from "../../../navigation";
import { refresh, refreshEverything } from "../../../services";
import { PublicOutings } from "../../discovery/components/PublicOutings";
import { ReportButton } from "../../moderation/components/ReportButton";
import { PostCard } from "../components/PostCard";
import { ProfileHead } from "../components/ProfileHead";

export function ProfilePage({ userId }: PageProps<"Profile">) {
  const query = useRead(api.getProfile, { params: { id: userId } });
  return (
    <QueryFrame query={query}>
      {(profile) => (
        <>
          <PageHeader>
            <ReportButton kind="person" id={userId} userId={userId} />
          </PageHeader>
          {profile.blocked ? <BlockedProfile profile={profile} /> : <OpenProfile profile={profile} />}
        </>
      )}
    </QueryFrame>
  );
}

function BlockedProfile({ profile }: { profile: PublicProfile }) {
  const { t } = useTranslation("feed");
  const unblock = useWrite(api.unblock, { onSuccess: () => void refreshEverything() });
  const action = {
    label: t("profile.unblock"),
    busy: unblock.isPending,
    onPress: () => unblock.send({ params: { id: profile.id } }),
  };
  return (
    <PageFrame>
      <ProfileHead profile={{ ...profile, bio: "" }} />
      <Banner message={t("profile.blocked")} action={action} />
    </PageFrame>
  );
}

function OpenProfile({ profile }: { profile: PublicProfile }) {
  const { t } = useTranslation("feed");
  const posts = usePagedRead(api.listPosts, { query: { authorId: profile.id } });
  const hasPosts = profile.isFeaturedHost || !!posts.data?.length;
  return (
    <PageFrame scroll={false}>
      <ListFrame
        list={posts}
        renderItem={(post) => <PostCard post={post} />}
        onRefresh={() => Promise.all([posts.refetch(), refresh(api.getProfile), refresh(api.listOutings)])}
        empty={hasPosts ? <Text color="inkSoft">{t("profile.noPosts")}</Text> : <></>}
        header={
          <Column gap="xl">
            <ProfileHead profile={profile} />
            <PublicOutings initiatorId={profile.id} />
            {hasPosts && <SectionHeading title={t("profile.posts")} />}
          </Column>
        }
      />
    </PageFrame>
  );
}
