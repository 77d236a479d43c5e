declare module "../../platform/database/tables" {
  interface Tables {
    loginCodes: { digest: string; userId: string; challenge: string; expiresAt: Date };
  }
}

export const migrations = {
  "1600-hosted-login": `
    create table login_codes (
      digest text primary key,
      user_id uuid not null references users,
      challenge text not null,
      expires_at timestamptz not null
    );
  `,
};
