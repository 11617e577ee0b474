"""The network that reads the crop of one pocket."""

import torch
from torch import Tensor, nn
from torch.nn.functional import avg_pool2d, normalize

from homeround.verifications.vision.network_inputs import CropClass
from training.learning.layers import DownsamplingStage, build_convolution, standardise_images

EMBEDDING_SIZE = 96


def extract_detail(images: Tensor) -> Tensor:
    """Return local contrast, compressed so that a faint dent in white plastic stands out."""
    log_luminance = (images.mean(dim=1, keepdim=True) + 0.05).log()
    detail = log_luminance - avg_pool2d(log_luminance, 5, 1, 2, count_include_pad=False)
    return 4 * detail / (detail.abs() + 0.05)


class ClassifierNetwork(nn.Module):
    """Returns class logits, an embedding for the comparator and a descriptor of dents and tears.

    In training it also segments pills, tears and dents, an auxiliary task with dense labels.
    """

    def __init__(self) -> None:
        super().__init__()
        self.encode_4 = nn.Sequential(
            build_convolution(4, 16, stride=2), DownsamplingStage(16, 48, depth=2)
        )
        self.encode_8 = DownsamplingStage(48, 80, depth=2)
        self.encode_16 = DownsamplingStage(80, 128, depth=2)
        self.embed = nn.Sequential(nn.Linear(256, EMBEDDING_SIZE), nn.BatchNorm1d(EMBEDDING_SIZE))
        self.classify = nn.Linear(EMBEDDING_SIZE, len(CropClass))
        self.describe = nn.Sequential(nn.Conv2d(128, 16, 1), nn.Flatten())
        self.segment_4 = nn.Conv2d(48, 3, 1)
        self.segment_8 = nn.Sequential(nn.Conv2d(80, 12, 1), nn.PixelShuffle(2))

    def forward(self, images: Tensor) -> tuple[Tensor, ...]:
        inputs = torch.cat([standardise_images(images), extract_detail(images)], dim=1)
        stride_4 = self.encode_4(inputs.contiguous(memory_format=torch.channels_last))
        stride_8 = self.encode_8(stride_4)
        stride_16 = self.encode_16(stride_8)
        pooled = torch.cat([stride_16.mean(dim=(2, 3)), stride_16.amax(dim=(2, 3))], dim=1)
        embeddings = self.embed(pooled)
        outputs = (self.classify(embeddings), embeddings, normalize(self.describe(stride_16)))
        if not self.training:
            return outputs
        return *outputs, self.segment_4(stride_4) + self.segment_8(stride_8)
