export interface WebPageProps {
  url: string;
  title: string;
}
