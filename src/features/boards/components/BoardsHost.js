import { useNavigation } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { sessionChanged } from '@/state';
import { takeAwaitedBoard } from '../services/awaitedBoard';
import { postChange } from '../services/posting';

export function BoardsHost() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  useEffect(
    () =>
      dispatch(addListener({ actionCreator: sessionChanged, effect: ({ payload }) => dispatch(postChange(payload)) })),
    [dispatch],
  );

  useEffect(() => {
    // The navigator takes on the athlete's routes in this same commit, so the move waits for the next turn.
    const timeout = setTimeout(() => {
      const shareId = takeAwaitedBoard();
      if (shareId) navigation.navigate('SharedBoard', { shareId });
    });
    return () => clearTimeout(timeout);
  }, [navigation]);

  return null;
}
