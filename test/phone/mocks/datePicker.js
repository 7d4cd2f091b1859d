jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open() {}, dismiss: jest.fn() } },
);
