import { composeStories } from '@storybook/react';
import { useSyncExternalStore, type ComponentType } from 'react';
import preview from '../.rnstorybook/preview';
import { renderInBrowser } from './renderInBrowser';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';

type StoryModule = Parameters<typeof composeStories>[0];
type ComposedStory = ComponentType & { id: string };

const searchParams = new URLSearchParams(location.search);
const language = searchParams.get('language') ?? 'en';
document.documentElement.lang = language;

const annotations = {
  ...preview,
  initialGlobals: { language },
  parameters: { services: { DateTimePicker: BrowserDateTimePicker } },
};
const storyModules = import.meta.glob<StoryModule>('../src/**/*.stories.tsx', { eager: true });
const stories = Object.values(storyModules).flatMap(storyModule =>
  Object.values<ComposedStory>(composeStories(storyModule, annotations)),
);

function StoryIndex() {
  return (
    <ul className="story-index">
      {stories.map(({ id }) => (
        <li key={id}>
          <a href={`#${id}`}>{id}</a>
        </li>
      ))}
    </ul>
  );
}

function subscribeToHash(listener: () => void) {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
}

function StoriesPage() {
  const hash = useSyncExternalStore(subscribeToHash, () => location.hash);
  const Content = stories.find(story => `#${story.id}` === hash) ?? StoryIndex;

  return <Content />;
}

renderInBrowser(<StoriesPage />);
