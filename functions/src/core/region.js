export { REGION } from "@spinward/domain";
