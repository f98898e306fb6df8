import {render, screen} from '@testing-library/react-native';
import {Text, View} from 'react-native';
import {RecyclerCell} from '../RecyclerCell';
import {RecyclerList} from '../RecyclerList';

const renderItem = ({item}) => <Text>{item}</Text>;

describe('RecyclerList', () => {
    it('ignores the layout event of a row that has been removed', () => {
        render(<RecyclerList data={['first', 'second']} renderItem={renderItem} />);
        const {onLayout} = screen.UNSAFE_getAllByType(RecyclerCell)[1].findByType(View).props;

        screen.rerender(<RecyclerList data={['first']} renderItem={renderItem} />);

        expect(() => onLayout({nativeEvent: {layout: {width: 390, height: 70}}})).not.toThrow();
    });
});
