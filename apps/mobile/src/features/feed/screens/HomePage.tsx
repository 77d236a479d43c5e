import { api } from "@nightlife/contract";
import SquarePen from "lucide-react-native/icons/square-pen";
import { useTranslation } from "react-i18next";
import { ListFrame, QueryFrame, Skeleton, SkeletonCards } from "../../../components/feedback";
import { Column, IconButton, PageFrame, SectionHeading } from "../../../components/ui";
import { useMe, usePagedRead, useRead, useSocketEvent } from "../../../hooks";
import { go, PageHeader } from "../../../navigation";
import { HomeOutings } from "../components/HomeOutings";
import { HOT_CARD_HEIGHT, HotEvents } from "../components/HotEvents";
import { NextThings } from "../components/NextThings";
import { PostCard } from "../components/PostCard";

const skeleton = (
  <Column gap="xl">
    <Skeleton height={HOT_CARD_HEIGHT} />
    <SkeletonCards />
  </Column>
);

export function HomePage() {
  const { t } = useTranslation("feed");
  const me = useMe();
  const home = useRead(api.getHome, { query: { posts: "none" } });
  const posts = usePagedRead(api.listPosts);
  useSocketEvent("outing:changed", () => void home.refetch());

  return (
    <>
      <PageHeader>
        {me.isFeaturedHost && (
          <IconButton icon={SquarePen} label={t("compose.title")} onPress={() => go.to("NewPost")} />
        )}
      </PageHeader>
      <QueryFrame query={home} skeleton={skeleton}>
        {({ next, hotEvents, outings }) => (
          <PageFrame scroll={false}>
            <ListFrame
              list={posts}
              renderItem={(post) => <PostCard post={post} />}
              onRefresh={() => Promise.all([home.refetch(), posts.refetch()])}
              empty={<></>}
              header={
                <Column gap="lg">
                  {next.length > 0 && <NextThings things={next} />}
                  {hotEvents.length > 0 && <HotEvents events={hotEvents} />}
                  <HomeOutings outings={outings} />
                  {(posts.data ? posts.data.length > 0 : posts.isError) && <SectionHeading title={t("fromHosts")} />}
                </Column>
              }
            />
          </PageFrame>
        )}
      </QueryFrame>
    </>
  );
}
