import { useMemo, useState } from 'react';
import type { Coordinate } from '../../../platform/map';
import { getOutline, type Shape } from '../shape';
import { findShapeError } from './geofenceForm';
import { appendCorner, insertCorner } from './polygon';

interface DraftState {
  shape: Shape;
  undoStack: Shape[];
  selectedIndex?: number;
}

/** The shape being edited, with its undo history and selected corner. */
export function useShapeDraft(initialShape: Shape) {
  const [{ shape, undoStack, selectedIndex }, setState] = useState<DraftState>({
    shape: initialShape,
    undoStack: [],
  });
  // A new outline is drawn corner by corner, while a saved one is refined side by side.
  const addCorner =
    initialShape.corners.length === 0 ? appendCorner : insertCorner;

  /** Marks the point that the next undo returns to, such as the start of a drag. */
  function startEdit() {
    setState(state => ({
      ...state,
      undoStack: [...state.undoStack, state.shape],
    }));
  }

  function updateShape(fields: Partial<Shape>) {
    setState(state => ({ ...state, shape: { ...state.shape, ...fields } }));
  }

  function selectCorner(index: number | undefined) {
    setState(state => ({ ...state, selectedIndex: index }));
  }

  function applyEdit(fields: Partial<Shape>) {
    startEdit();
    updateShape(fields);
    selectCorner(undefined);
  }

  return {
    shape,
    outline: useMemo(() => getOutline(shape), [shape]),
    error: findShapeError(shape),
    selectedIndex,
    canUndo: undoStack.length > 0,
    startEdit,
    updateShape,
    selectCorner,
    applyEdit,
    addCorner: (corner: Coordinate) =>
      applyEdit({ corners: addCorner(shape.corners, corner) }),
    moveCorner: (index: number, corner: Coordinate) =>
      updateShape({
        corners: shape.corners.map((other, at) =>
          at === index ? corner : other,
        ),
      }),
    removeCorner: (index: number) =>
      applyEdit({ corners: shape.corners.filter((_, at) => at !== index) }),
    undoEdit: () =>
      setState(state => ({
        shape: state.undoStack.at(-1) ?? state.shape,
        undoStack: state.undoStack.slice(0, -1),
      })),
  };
}

export type ShapeDraft = ReturnType<typeof useShapeDraft>;
