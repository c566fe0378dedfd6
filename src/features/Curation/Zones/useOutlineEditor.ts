import { findVertexIndex, insertVertex } from '@domain/curation/zoneOutline'
import type { Position } from '@domain/entities/Position'
import { useState } from 'react'

type OutlineEditor = {
  canUndo: boolean
  deleteSelectedVertex: () => void
  /** Selects the vertex at `position`; elsewhere, moves the selected vertex there or adds one. */
  handleMapPress: (position: Position, zoom: number) => void
  moveVertex: (index: number, position: Position) => void
  selectedIndex: number | null
  toggleSelection: (index: number) => void
  undoChange: () => void
}

export function useOutlineEditor(vertices: Position[], onChange: (vertices: Position[]) => void): OutlineEditor {
  const [undoStack, setUndoStack] = useState<Position[][]>([])
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)
  // A new outline follows the order of the taps, which allows concave shapes. A finished one grows at its nearest edge.
  const [isNewOutline] = useState(vertices.length === 0)

  function setOutline(nextVertices: Position[], nextUndoStack: Position[][]): void {
    setUndoStack(nextUndoStack)
    setSelectedIndex(null)
    onChange(nextVertices)
  }

  function applyChange(nextVertices: Position[]): void {
    setOutline(nextVertices, [...undoStack, vertices])
  }

  function moveVertex(movedIndex: number, position: Position): void {
    applyChange(vertices.map((vertex, index) => (index === movedIndex ? position : vertex)))
  }

  function toggleSelection(index: number): void {
    setSelectedIndex(index === selectedIndex ? null : index)
  }

  function handleMapPress(position: Position, zoom: number): void {
    const pressedIndex = findVertexIndex(vertices, position, zoom)
    if (pressedIndex !== null) {
      toggleSelection(pressedIndex)
    } else if (selectedIndex !== null) {
      moveVertex(selectedIndex, position)
    } else {
      applyChange(isNewOutline ? [...vertices, position] : insertVertex(vertices, position))
    }
  }

  return {
    canUndo: undoStack.length > 0,
    deleteSelectedVertex: () => applyChange(vertices.filter((_vertex, index) => index !== selectedIndex)),
    handleMapPress,
    moveVertex,
    selectedIndex,
    toggleSelection,
    undoChange: () => setOutline(undoStack.at(-1) ?? vertices, undoStack.slice(0, -1))
  }
}
