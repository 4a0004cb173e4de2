id: 486
scientific_name: Nasturtium officinale
author: R. Br.
synonyms: [Rorippa nasturtium-aquaticum]
common_names:
  de: Echte Brunnenkresse
  de_ch: Echte Brunnenkresse
  en: Water-cress
levels: [SILVER]
height_cm: [20, 80]
flowering_months: [5, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  The reference's weak toxicity reflects only mild irritation from mustard oils in large quantities;
  the species is not a poisonous plant.
warning:
  de: >-
    Wächst oft zusammen mit der giftverdächtigen Berle und dem Gift-Hahnenfuß, deren Laub ähnlich
    aussieht.
  en: >-
    Often grows with the suspect Lesser Water-parsnip and the poisonous Celery-leaved Buttercup,
    whose foliage looks similar.
key_features:
  - organ: flower
    de: Blüten weiß mit gelben Staubbeuteln
    en: Flowers white with yellow anthers
  - organ: stem
    de: Stängel hohl, im Wasser kriechend und wurzelnd
    en: Stem hollow, creeping and rooting in water
  - organ: fruit
    de: Kurze, gebogene Schoten mit zweireihigen Samen
    en: Short, curved pods with seeds in two rows
morphology:
  de: >-
    Die hohlen, kahlen Stängel kriechen oder fluten im Wasser, wurzeln an den Knoten und steigen
    zur Blüte auf. Die dunkelgrün glänzenden Blätter sind gefiedert, mit rundlichen, fast ganzrandigen
    Blättchen und größerem Endblättchen. Die kleinen weißen Blüten haben gelbe Staubbeutel. In
    den wurstförmigen Schoten liegen die Samen zweireihig.
  en: >-
    Hollow, hairless stems creep or float in the water, rooting at the nodes and rising to flower.
    The glossy dark green leaves are pinnate, with rounded, almost entire leaflets and a larger
    terminal one. The small white flowers have yellow anthers. Seeds lie in two rows within the
    sausage-shaped pods.
facts:
  de: >-
    In gleichmäßig kühlen Quellbächen bleibt sie auch im Winter grün. Der Gattungsname wird als
    nasus tortus, «verzogene Nase», gedeutet und spielt auf die stechenden Senföle an.
  en: >-
    In evenly cool, spring-fed streams it stays green all winter. The generic name is explained
    as nasus tortus, 'twisted nose', in allusion to its pungent mustard oils.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, round]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [wavy, entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [water]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
