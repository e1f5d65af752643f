export { AppRoot as default } from "@/components/navigation/app-root";
