import type {
  AccountStatus,
  Credentials,
  LinkPreview,
  LinkRedemption,
  Me,
  PasswordChange,
  RedeemedLink,
  SettingsChange,
  SignedIn,
  SignUp,
} from "@tenvotes/contract";

import { call, path } from "@/api/http";

export const accountCalls = {
  signUp(data: SignUp): Promise<SignedIn> {
    return call("POST", "/auth/signup", { data });
  },
  signIn(data: Credentials): Promise<SignedIn> {
    return call("POST", "/auth/login", { data });
  },
  mailLink(email: string): Promise<void> {
    return call("POST", "/auth/link", { data: { email } });
  },
  previewLink(token: string): Promise<LinkPreview> {
    return call("POST", "/auth/link/preview", { data: { token } });
  },
  redeemLink(data: LinkRedemption): Promise<RedeemedLink> {
    return call("POST", "/auth/link/redeem", { data });
  },
  signOut(token: string): Promise<void> {
    return call("POST", "/auth/logout", { headers: { Authorization: `Bearer ${token}` } });
  },
  me(): Promise<Me> {
    return call("GET", "/me");
  },
  changeSettings(data: SettingsChange): Promise<Me> {
    return call("PATCH", "/me", { data });
  },
  changePassword(data: PasswordChange): Promise<void> {
    return call("PUT", "/me/password", { data });
  },
  verifyAddress(token: string): Promise<void> {
    return call("POST", "/me/email/verify", { data: { token } });
  },
  unsubscribe(token: string): Promise<void> {
    return call("POST", "/unsubscribe", { params: { token } });
  },
  status(userId: string): Promise<AccountStatus> {
    return call("GET", path`/accounts/${userId}/status`);
  },
  delete(): Promise<void> {
    return call("DELETE", "/me");
  },
};
