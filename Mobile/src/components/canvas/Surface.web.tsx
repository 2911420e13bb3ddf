export { RasterSurface as Surface } from "./RasterSurface";
