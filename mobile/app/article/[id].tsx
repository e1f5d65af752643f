export { ArticleScreen as default } from "@/components/article/article-screen";
