declare module "*.css";

declare module "*.png" {
  const assetId: number;
  export default assetId;
}

declare module "*.woff2" {
  const assetId: number;
  export default assetId;
}
