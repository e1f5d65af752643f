export { AppRoot as default } from "@/components/root/app-root";
export { CrashScreen as ErrorBoundary } from "@/components/root/crash-screen";
