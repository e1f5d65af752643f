export { FavoritesScreen as default } from "@/components/feed/favorites-screen";
