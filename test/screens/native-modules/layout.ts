import { ScrollView, View } from 'react-native';

// Jest lays nothing out, and a list accepts no touches until its rows have been measured.

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const ROW_HEIGHT = 60;

View.prototype.measure = (callback) => callback(0, 0, SCREEN_WIDTH, ROW_HEIGHT, 0, 0);
ScrollView.prototype.measure = (callback) => callback(0, 0, SCREEN_WIDTH, SCREEN_HEIGHT, 0, 0);
