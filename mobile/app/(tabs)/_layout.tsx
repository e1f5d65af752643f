export { TabFrame as default } from "@/components/navigation/tab-frame";
