id: 468
scientific_name: Mentha aquatica
author: L.
synonyms: []
common_names:
  de: Wasser-Minze
  de_ch: Wasser-Minze
  en: Water Mint
levels: [BRONZE, SILVER]
height_cm: [20, 80]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Das ätherische Öl enthält Menthofuran und ist in größerer Menge schwach giftig.
  en: The essential oil contains menthofuran and is mildly poisonous in quantity.
key_features:
  - organ: flower
    de: Stängel endet in einem rundlichen, lila Blütenkopf
    en: Stem ends in a rounded lilac flower head
  - organ: leaf
    de: Blätter gestielt, eiförmig, stark aromatisch
    en: Leaves stalked, ovate, strongly aromatic
morphology:
  de: >-
    Die behaarte, häufig rötlich überlaufene Staude breitet sich mit langen Ausläufern aus. Ihre
    Blätter sind deutlich gestielt, eiförmig und gesägt. Unter dem endständigen Köpfchen folgen
    meist noch ein oder zwei Scheinquirle. Aus den fast gleichmäßig vierzipfligen Kronen ragen
    vier Staubblätter; der Kelch ist röhrig und gerippt.
  en: >-
    This hairy perennial, frequently tinged red, spreads by long runners. Its leaves are distinctly
    stalked, ovate and serrate. One or two further whorls usually follow below the terminal head.
    Four stamens project from each almost equally four-lobed corolla, and the calyx is tubular
    and ribbed.
facts:
  de: >-
    An Ufern, in Gräben und Nasswiesen riecht man sie oft, bevor man sie sieht. Aus ihrer Kreuzung
    mit der Grünen Minze ging die unfruchtbare Pfeffer-Minze der Gärten hervor.
  en: >-
    On banks, in ditches and in wet meadows you often smell it before you see it. Its cross with
    Spear Mint gave rise to the sterile Peppermint of gardens.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground, below_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [head, whorls]
  inflorescence_outline: [ball, along_stem]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green, purple]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [water, wetland]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
