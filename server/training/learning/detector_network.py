"""A fully convolutional detector of pocket centres and sizes, and of the sheet."""

from torch import Tensor, nn
from torch.nn.functional import interpolate

from training.learning.layers import DownsamplingStage, build_convolution, standardise_images


class DetectorNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encode_8 = nn.Sequential(
            build_convolution(3, 16, stride=2),
            build_convolution(16, 32, stride=2),
            DownsamplingStage(32, 48, depth=1),
        )
        self.encode_16 = DownsamplingStage(48, 64, depth=2)
        self.encode_32 = nn.Sequential(DownsamplingStage(64, 96, depth=2), nn.Conv2d(96, 64, 1))
        self.decode_16 = build_convolution(64, 48)
        self.decode_8 = build_convolution(48, 48)
        self.head = nn.Conv2d(48, 6, 1)

    def forward(self, images: Tensor) -> Tensor:
        stride_8 = self.encode_8(standardise_images(images))
        stride_16 = self.encode_16(stride_8)
        stride_16 = stride_16 + interpolate(self.encode_32(stride_16), scale_factor=2)
        context = interpolate(self.decode_16(stride_16), scale_factor=2, mode="bilinear")
        return self.head(self.decode_8(stride_8 + context))
