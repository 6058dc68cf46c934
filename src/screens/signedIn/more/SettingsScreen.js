import xor from 'lodash/xor';
import { useDispatch, useSelector } from 'react-redux';
import Option from '../../../components/controls/Option';
import Toggle from '../../../components/controls/Toggle';
import Card from '../../../components/display/Card';
import Heading from '../../../components/display/Heading';
import Text from '../../../components/display/Text';
import Page from '../../../components/frame/Page';
import Screen from '../../../components/frame/Screen';
import { selectSettings } from '../../../redux/slices/settingsSlice';
import { savePersonal, saveSettings } from '../../../redux/thunks/saved';
import { TOPICS } from '../../../utils/topics';

const PROMPT_MODES = {
  item: {
    label: 'Item by item',
    detail: 'Start counting as soon as a tote opens.',
  },
  container: {
    label: 'Whole container',
    detail: 'Offer to receive the entire container first.',
  },
  ask: {
    label: 'Ask each time',
    detail: 'Choose between the two for each tote.',
  },
};

const SettingsScreen = () => {
  const dispatch = useDispatch();
  const { receivePromptMode, scanSound } = useSelector(selectSettings);
  const topics = useSelector(state => state.personal.topics);

  return (
    <Screen title="Settings">
      <Page>
        <Heading>Receiving a tote</Heading>
        <Card>
          {Object.entries(PROMPT_MODES).map(([mode, words]) => (
            <Option
              key={mode}
              {...words}
              isChosen={mode === receivePromptMode}
              onPress={() =>
                dispatch(saveSettings({ receivePromptMode: mode }))
              }
            />
          ))}
        </Card>
        <Heading>Scanning</Heading>
        <Card>
          <Toggle
            label="Scan sounds"
            detail="For the camera and for scanners."
            value={scanSound}
            onChange={isOn => dispatch(saveSettings({ scanSound: isOn }))}
          />
        </Card>
        <Heading>Notifications</Heading>
        <Card>
          {Object.entries(TOPICS).map(([topic, { label }]) => (
            <Toggle
              key={topic}
              label={label}
              value={topics.includes(topic)}
              onChange={() =>
                dispatch(savePersonal({ topics: xor(topics, [topic]) }))
              }
            />
          ))}
          <Text variant="detail">
            They arrive while Amberline is open. A scan warns of a recall either
            way.
          </Text>
        </Card>
      </Page>
    </Screen>
  );
};

export default SettingsScreen;
