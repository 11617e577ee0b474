"""A centre-point pocket detector and a classifier of pocket crops."""

import torch
from torch import Tensor, nn
from torch.nn.functional import avg_pool2d, interpolate

from homeround.verifications.vision.network_inputs import CropClass


def build_convolution(input_channels: int, output_channels: int, stride: int = 1) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, 3, stride, padding=1, bias=False),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(inplace=True),
    )


def standardise_images(images: Tensor) -> Tensor:
    """Remove exposure and contrast, without amplifying the noise of a blank image."""
    centred = images - images.mean(dim=(1, 2, 3), keepdim=True)
    return centred / (centred.abs().mean(dim=(1, 2, 3), keepdim=True) + 0.02)


def extract_detail(images: Tensor) -> Tensor:
    """Return local contrast, compressed so that a faint dent in white plastic stands out."""
    log_luminance = (images.mean(dim=1, keepdim=True) + 0.05).log()
    detail = log_luminance - avg_pool2d(log_luminance, 5, 1, 2, count_include_pad=False)
    return 4 * detail / (detail.abs() + 0.05)


class DownsamplingStage(nn.Module):
    def __init__(self, input_channels: int, output_channels: int, depth: int) -> None:
        super().__init__()
        self.downsample = build_convolution(input_channels, output_channels, stride=2)
        self.residual = nn.Sequential(
            *(build_convolution(output_channels, output_channels) for _ in range(depth))
        )

    def forward(self, features: Tensor) -> Tensor:
        features = self.downsample(features)
        return features + self.residual(features)


class PocketDetector(nn.Module):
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
        self.head = nn.Conv2d(48, 5, 1)

    def forward(self, images: Tensor) -> Tensor:
        stride_8 = self.encode_8(standardise_images(images))
        stride_16 = self.encode_16(stride_8)
        stride_16 = stride_16 + interpolate(self.encode_32(stride_16), scale_factor=2)
        context = interpolate(self.decode_16(stride_16), scale_factor=2, mode="bilinear")
        return self.head(self.decode_8(stride_8 + context))


class PocketClassifier(nn.Module):
    """In training it also segments pills, tears and dents, an auxiliary task with dense labels."""

    def __init__(self) -> None:
        super().__init__()
        self.encode_4 = nn.Sequential(
            build_convolution(4, 32, stride=2), DownsamplingStage(32, 32, depth=2)
        )
        self.encode_8 = DownsamplingStage(32, 64, depth=2)
        self.encode_16 = DownsamplingStage(64, 64, depth=1)
        self.head = nn.Linear(64, len(CropClass))
        self.segment_4 = nn.Conv2d(32, 3, 1)
        self.segment_8 = nn.Sequential(nn.Conv2d(64, 12, 1), nn.PixelShuffle(2))

    def forward(self, images: Tensor) -> Tensor | tuple[Tensor, Tensor]:
        stride_4 = self.encode_4(
            torch.cat([standardise_images(images), extract_detail(images)], dim=1)
        )
        stride_8 = self.encode_8(stride_4)
        logits = self.head(self.encode_16(stride_8).mean(dim=(2, 3)))
        if not self.training:
            return logits
        return logits, self.segment_4(stride_4) + self.segment_8(stride_8)
