// Jest draws nothing, so the stylesheet is left out.
