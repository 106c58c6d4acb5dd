import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { SaveContext, useProfile } from '../../src/hooks/useSave';
import { renderScreenLayout } from '../../src/navigation/screenLayout';
import { updateProfile } from '../../src/store/profile';
import { createTestSave } from '../support/testSave';

const Stack = createNativeStackNavigator();

function NameScreen() {
  return <Text>{useProfile().displayName}</Text>;
}

function renameWhileCovered() {
  const { save } = createTestSave();
  const navigation = createNavigationContainerRef<{ Name: undefined; Cover: undefined }>();
  render(
    <SaveContext value={save}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenLayout={renderScreenLayout}>
          <Stack.Screen name="Name" component={NameScreen} />
          <Stack.Screen name="Cover" component={View} />
        </Stack.Navigator>
      </NavigationContainer>
    </SaveContext>,
  );
  act(() => navigation.navigate('Cover'));
  act(() => updateProfile(save, { displayName: 'Sam' }));
  return navigation;
}

test('a covered screen does not render a change to the save', () => {
  renameWhileCovered();
  expect(screen.getByText('Robin', { includeHiddenElements: true })).toBeTruthy();
});

test('a screen renders the latest save when it regains focus', () => {
  const navigation = renameWhileCovered();
  act(() => navigation.goBack());
  expect(screen.getByText('Sam')).toBeTruthy();
});
