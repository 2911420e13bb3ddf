// Export and import.
export { describeDatabase } from "../transfer/Contents";
export { exportData } from "../transfer/Export";
export { type ExportedData, MAX_EXPORT_BYTES, type Progress } from "../transfer/ExportFormat";
export { ExportReader } from "../transfer/ExportReader";
export { importData } from "../transfer/Import";
export { type ImportPreview, previewImport } from "../transfer/ImportPreview";
