name: burnish-training
channels:
  - conda-forge
dependencies:
  - python>=3.11
  - pytorch-cpu>=2.6
  - numpy
  - onnx
  - onnxruntime
  - py-opencv
  - pillow>=10.1
  - ffmpeg
  - fontconfig
  - fonts-conda-forge
  - ruff
