import styled from 'styled-components/native';
import {listRow} from '../../styles/layout';
import {Touchable} from './Touchable';

export const TouchableRow = styled(Touchable)`
  ${listRow}
`;
