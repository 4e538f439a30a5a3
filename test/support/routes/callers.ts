// `member` owns the records that a route case creates; `teammate` is another ordinary member.
export const ADMIN = ["admin"];
export const OWNER = ["member"];
export const OWNER_AND_ADMIN = [...OWNER, ...ADMIN];
export const TEAM_MEMBERS = ["teammate", ...OWNER_AND_ADMIN];
export const SIGNED_IN_USERS = ["outsider", "removedMember", ...TEAM_MEMBERS];
export const ALL_CALLERS = ["anonymous", ...SIGNED_IN_USERS];
