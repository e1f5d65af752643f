export * from "@tenvotes/contract/tokens";
