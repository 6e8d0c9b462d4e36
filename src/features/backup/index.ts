export { useBackupExport } from './hooks/useBackupExport';
export { useBackupImport } from './hooks/useBackupImport';
