import { NewerSchemaError } from '../../storage/repository';
import StatusScreen from './StatusScreen';

const READ_ERROR_TEXT = {
  title: 'Your data didn’t load',
  message: 'Tidestep couldn’t read what’s saved on this phone. Nothing has been changed.',
};

const NEWER_SCHEMA_TEXT = {
  title: 'Tidestep needs an update',
  message:
    'Your data was saved by a newer version. It’s untouched, and opens once you update the app.',
};

export default function LoadErrorScreen({ error, onRetry }) {
  const text = error instanceof NewerSchemaError ? NEWER_SCHEMA_TEXT : READ_ERROR_TEXT;
  return <StatusScreen {...text} actionLabel="Try again" onAction={onRetry} />;
}
