declare module "*.md" {
  const markdown: string;
  export default markdown;
}

declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}
