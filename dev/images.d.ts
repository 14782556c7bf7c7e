declare module "*.png" {
  const image: { uri: string };
  export default image;
}
