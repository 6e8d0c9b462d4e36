export { applyExtraction, getFormValues, getStartMs } from './form/formValues';
export type { FormValues } from './form/formSchema';
export { useDeleteInterview } from './hooks/useDeleteInterview';
export { useMarkOutcome } from './hooks/useMarkOutcome';
export { useOutcomeSheet } from './hooks/useOutcomeSheet';
export { DetailScreen } from './screens/DetailScreen';
export { EditScreen } from './screens/EditScreen';
