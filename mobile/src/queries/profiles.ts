import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import type { Profile } from "@tenvotes/contract";
import { useIsFocused } from "expo-router";

import { peopleCalls } from "@/services/people";

export const profileKeys = {
  all: ["profile"],
  one: (username: string) => ["profile", username.toLowerCase()],
};

export function profileQuery(username: string): { queryKey: QueryKey; queryFn: () => Promise<Profile> } {
  return { queryKey: profileKeys.one(username), queryFn: () => peopleCalls.profile(username) };
}

/** Enabled again, and so refreshed, whenever the screen comes back to the front. */
export function useProfile(username: string): UseQueryResult<Profile> {
  return useQuery({ ...profileQuery(username), enabled: useIsFocused() });
}
