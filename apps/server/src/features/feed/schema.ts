import type { Generated } from "kysely";

declare module "../../platform/database/tables" {
  interface Tables {
    posts: {
      id: string;
      authorId: string;
      text: string;
      imageUrls: string[];
      outingId: string | null;
      eventId: string | null;
      likeCount: Generated<number>;
      createdAt: Date;
    };
    postLikes: { postId: string; userId: string };
  }
}

export const migrations = {
  "1500-feed": `
    create table posts (
      id uuid primary key,
      author_id uuid not null references users,
      text text not null,
      image_urls text[] not null,
      outing_id uuid,
      event_id uuid,
      like_count integer not null default 0 check (like_count >= 0),
      created_at timestamptz not null
    );
    create index on posts (author_id, id);

    create table post_likes (
      post_id uuid not null references posts on delete cascade,
      user_id uuid not null references users,
      primary key (post_id, user_id)
    );
    create index on post_likes (user_id);
  `,
};
