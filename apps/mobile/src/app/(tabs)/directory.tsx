export { DirectoryScreen as default } from "@/components/service-users/DirectoryScreen";
