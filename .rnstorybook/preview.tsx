import type { Preview } from '@storybook/react';
import { StoryProviders } from '../dev/StoryProviders';

const preview: Preview = {
  initialGlobals: { language: 'en' },
  decorators: [
    (Story, { id, globals, parameters }) => (
      <StoryProviders key={id} language={globals.language} parameters={parameters}>
        <Story />
      </StoryProviders>
    ),
  ],
};

export default preview;
