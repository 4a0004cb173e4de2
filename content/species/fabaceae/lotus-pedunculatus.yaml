id: 437
scientific_name: Lotus pedunculatus
author: Cav.
synonyms: [Lotus uliginosus]
common_names:
  de: Sumpf-Hornklee
  de_ch: Sumpf-Hornklee
  en: Greater Bird's-foot-trefoil
levels: [BRONZE, SILVER]
height_cm: [30, 80]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel weitröhrig hohl
    en: Stem widely hollow
  - organ: flower
    de: Acht bis vierzehn Blüten, Kelchzähne der Knospen spreizend
    en: Eight to fourteen flowers, calyx teeth spreading in bud
morphology:
  de: >-
    Die Staude treibt unterirdische Ausläufer und weiche, runde, deutlich hohle Stängel. Ihre
    fünf Blättchen sind lang gewimpert, unterseits bläulich und zeigen klare Seitennerven. Meist
    acht bis vierzehn gelbe Blüten stehen in lang gestielter Dolde. Die Kelchzähne spreizen an
    den Knospen sternförmig, das Schiffchen biegt sich nur stumpfwinklig auf.
  en: >-
    This perennial sends out underground runners and soft, round, clearly hollow stems. Its five
    leaflets have long marginal hairs, a bluish underside and distinct side veins. Usually eight
    to fourteen yellow flowers share a long-stalked umbel. The calyx teeth spread like stars in
    bud, and the keel bends up only obtusely.
facts:
  de: >-
    Auf nassen, kalkarmen Wiesen und an Gräben ersetzt er den Gewöhnlichen Hornklee. Als Merkhilfe
    dient der Stängel: Wer im Wasser steht, hat einen Trinkhalm. Das Sumpfhornklee-Widderchen
    legt hier seine Eier ab.
  en: >-
    It replaces Common Bird's-foot-trefoil in wet, lime-poor meadows and along ditches. The stem
    is the reminder: the one standing in water has a straw. The Five-spot Burnet moth lays its
    eggs here.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [umbel]
  inflorescence_outline: [ball, bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [pinnate, trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [ciliate]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [hairless, spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [wetland]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [acidic, neutral]
  light: [sun]
